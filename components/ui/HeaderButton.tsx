import { router, useNavigation, type Href } from 'expo-router';
import { useEffect } from 'react';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type Props = { icon: IconName; label: string; href: Href & string };

/** Puts a link in the stack's header, once: setting options redraws the whole stack. */
export function HeaderButton({ icon, label, href }: Props) {
  const navigation = useNavigation();
  useEffect(() => {
    const button = <IconButton icon={icon} label={label} onPress={() => router.navigate(href)} />;
    navigation.setOptions({ headerRight: () => button });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, icon, label, href]);
  return null;
}
