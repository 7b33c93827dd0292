import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useRef, type ComponentProps } from 'react';

import { Box } from './Box';
import { IconButton } from './IconButton';

type Props = { buttons: ComponentProps<typeof IconButton>[] };

/** Puts a fixed set of buttons in the stack's header. Setting options redraws the whole stack. */
export function HeaderButtons({ buttons }: Props) {
  const navigation = useNavigation();
  const latest = useRef(buttons);
  useLayoutEffect(() => {
    latest.current = buttons;
  });
  useEffect(() => {
    const headerRight = () => (
      <Box row>
        {latest.current.map((button, index) => (
          <IconButton
            key={button.label}
            {...button}
            onPress={() => latest.current[index]?.onPress()}
          />
        ))}
      </Box>
    );
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);
  return null;
}
