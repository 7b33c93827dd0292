import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

export function HeaderTitle({ title }: { title: string }) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}
