import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookTile } from '@/components/book/BookTile';
import { RoleBadge } from '@/components/book/RoleBadge';
import { StatusChip } from '@/components/book/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SHADOW, SPACE } from '@/constants/metrics';
import { ROLE_LABELS, STATUS_LABELS } from '@/formats/labels';
import { dotted, finishPhrase, hintPhrase, priorityPhrase, reasonPhrase } from '@/formats/phrases';
import { useSay } from '@/hooks/calendar';
import { useSheets } from '@/hooks/sheets';
import { useColors } from '@/hooks/useColors';
import { sameStep, type Step } from '@/rules/path';
import { isOpen } from '@/rules/status';

import { captionLines, CARD_PADDING, ROW_GAP, TILE_WIDTH, type Caption } from './stepLayout';
import type { ActionsFor } from './useStepActions';

const HOLD_MS = 300;

type Props = {
  step: Step;
  count: number;
  height: number;
  titleLines: number;
  captionEms: number;
  lifted: boolean;
  onDrag: (() => void) | undefined;
  actionsFor: ActionsFor;
};

const unchanged = ({ step: a, ...old }: Props, { step: b, ...next }: Props) =>
  sameStep(a, b) && Object.entries(old).every(([name, value]) => Reflect.get(next, name) === value);

export const StepRow = memo(function StepRow(props: Props) {
  const { step, count, height, titleLines, captionEms, lifted, onDrag, actionsFor } = props;
  const {
    slot: { book },
    index,
    isNext,
    reason,
    hint,
    day,
    late,
  } = step;
  const say = useSay();
  const colors = useColors();
  const sheets = useSheets();

  const facts = dotted(say.count(book.totalPages, 'page'), priorityPhrase(book));
  const captions: [string, Caption, ColorName][] = [[facts, 'facts', 'inkSoft']];
  if (reason) captions.push([reasonPhrase(reason, book, say), 'reason', 'inkSoft']);
  if (day !== undefined)
    captions.push([finishPhrase(day, late, say), 'finish', late ? 'dangerInk' : 'accentInk']);
  if (hint) captions.push([hintPhrase(hint, say), 'hint', 'cautionInk']);

  const actions = actionsFor(step, count, onDrag !== undefined);
  const place = `${say.number(index + 1)} of ${say.number(count)}`;
  const label = dotted(
    book.title,
    isNext && 'Next up',
    place,
    ROLE_LABELS[book.role],
    STATUS_LABELS[book.status],
    ...captions.map(([text]) => text),
  );

  return (
    <View testID="step" style={[styles.row, { height }, lifted && styles.lifted]}>
      {!lifted && (
        <View
          style={[
            styles.line,
            {
              backgroundColor: colors.fieldEdge,
              top: index === 0 ? '50%' : 0,
              bottom: index === count - 1 ? '50%' : 0,
            },
          ]}
        />
      )}
      <BookTile book={book} width={TILE_WIDTH} hollow={!isOpen(book)} />
      <Card
        flush
        style={[
          styles.card,
          (isNext || lifted) && { borderColor: colors.action },
          lifted && styles.raised,
        ]}
      >
        <Touchable
          label={label}
          onPress={() => router.navigate(`/book/${book.id}`)}
          onLongPress={onDrag}
          delayLongPress={HOLD_MS}
          accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ title }) => title === nativeEvent.actionName)?.onPress()
          }
          style={styles.body}
        >
          {isNext && (
            <AppText type="overline" color="accentInk" numberOfLines={1}>
              Next up
            </AppText>
          )}
          <AppText type="strong" numberOfLines={titleLines}>
            {book.title}
          </AppText>
          <Box wrap gap="xs" style={styles.tags}>
            <RoleBadge bookRole={book.role} />
            <StatusChip status={book.status} />
          </Box>
          {captions.map(([text, kind, color]) => (
            <AppText
              key={kind}
              type="caption"
              color={color}
              numberOfLines={captionLines(kind, captionEms)}
            >
              {text}
            </AppText>
          ))}
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={`Actions: ${book.title}`}
          onPress={() =>
            sheets.open(<MenuSheet title={book.title} subtitle={place} items={actions} />)
          }
        />
      </Card>
    </View>
  );
}, unchanged);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: ROW_GAP / 2 },
  lifted: { transform: [{ scale: 1.03 }] },
  line: { position: 'absolute', left: TILE_WIDTH / 2 - 1, width: 2 },
  card: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  raised: { boxShadow: SHADOW.raised },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: CARD_PADDING,
    borderRadius: RADIUS.card,
  },
  tags: { marginVertical: SPACE.xs },
});
