import type { MonthFigures } from '@crewfold/api-client';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, createValueScale, Text, Touchable, VALUE_AXIS_WIDTH, ValueAxis } from '../../../components';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { useFormat, useTheme } from '../../../hooks';
import { listBarGroups } from './chartData';
import { LegendItem } from './LegendItem';

const HEIGHT = 150;
const BAR_WIDTH = 13;
const MIN_VISIBLE_COUNT = 4;
const SERIES = [
  { key: 'income', name: 'Income', accent: 'cyan', offset: -BAR_WIDTH - 1 },
  { key: 'costs', name: 'Costs', accent: 'primary', offset: 1 },
] as const;

/** Income and costs side by side. Tapping a month shows its figures. */
export function MonthlyChart({ months }: { months: readonly MonthFigures[] }) {
  const format = useFormat();
  const { colors } = useTheme();
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const plotRef = useRef<ScrollView>(null);
  const groups = listBarGroups(months);
  const selected =
    groups.find(({ title }) => title === selectedTitle) ?? groups.findLast(({ income, costs }) => income || costs);
  // Keeps the selected month, and the ones just before it, in view when the period is wider than the screen.
  const scrollOffset = (groups.findIndex((group) => group === selected) - MIN_VISIBLE_COUNT + 1) * MIN_TARGET_SIZE;
  const scale = createValueScale([0, 1, ...groups.flatMap(({ income, costs }) => [income, costs])], HEIGHT);
  const { getY } = scale;

  return (
    <Card>
      <Text variant="title" role="heading">
        Income and costs
      </Text>
      <View>
        <Svg aria-hidden width="100%" height={HEIGHT} style={styles.grid}>
          <ValueAxis scale={scale} />
        </Svg>
        <ScrollView
          ref={plotRef}
          onContentSizeChange={() => plotRef.current?.scrollTo({ x: scrollOffset, animated: false })}
          horizontal
          style={styles.plot}
          contentContainerStyle={styles.groups}
        >
          {groups.map((group) => (
            <Touchable
              key={group.title}
              label={`${group.title}, income ${format.money(group.income)}, costs ${format.money(group.costs)}`}
              onPress={() => setSelectedTitle(group.title)}
              style={styles.group}
            >
              <Svg width={MIN_TARGET_SIZE} height={HEIGHT}>
                {SERIES.map(({ key, accent, offset }) => (
                  <Rect
                    key={key}
                    x={MIN_TARGET_SIZE / 2 + offset}
                    y={getY(Math.max(group[key], 0))}
                    width={BAR_WIDTH}
                    height={Math.abs(getY(group[key]) - getY(0))}
                    rx={3}
                    fill={colors[accent]}
                  />
                ))}
              </Svg>
              <Text
                variant="pill"
                color={group === selected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                style={[styles.axisLabel, group === selected && { backgroundColor: colors.primaryTint }]}
              >
                {group.axisLabel}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {selected && (
        <View aria-live="polite" style={styles.legend}>
          <Text variant="label">{selected.title}</Text>
          {SERIES.map(({ key, name, accent }) => (
            <LegendItem key={key} accent={accent} name={name} value={format.amount(selected[key])} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute' },
  plot: { marginStart: VALUE_AXIS_WIDTH },
  groups: { flexGrow: 1 },
  group: { flexGrow: 1, alignItems: 'center' },
  axisLabel: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: radius.field, overflow: 'hidden' },
  legend: { gap: spacing.xs },
});
