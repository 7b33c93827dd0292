import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { dotted } from '@/formats/phrases';
import type { Lineup } from '@/rules/model';
import { nextBook } from '@/rules/next';

import { NextBook } from './NextBook';

type Props = { lineup: Lineup; loggedToday: number };

export const ListCard = memo(function ListCard({ lineup, loggedToday }: Props) {
  const { list, slots } = lineup;
  const book = nextBook(lineup);
  const state = book ? null : slots.length === 0 ? 'Add a book' : 'List complete';
  return (
    <Card flush>
      <Touchable
        label={dotted(`Open ${list.name}`, state)}
        onPress={() => router.navigate(`/list/${list.id}`)}
        style={styles.list}
      >
        <Box fill>
          <AppText type="overline" color="inkSoft" numberOfLines={1}>
            {list.name}
          </AppText>
          {state && (
            <AppText type="strong" color={slots.length === 0 ? 'accentInk' : 'goodInk'}>
              {state}
            </AppText>
          )}
        </Box>
        <Icon name="chevron-forward" color="inkSoft" size={16} />
      </Touchable>
      {book && <NextBook lineup={lineup} book={book} loggedToday={loggedToday} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
