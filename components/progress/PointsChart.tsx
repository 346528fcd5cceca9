import { clamp } from "es-toolkit/math/clamp";
import { sumBy } from "es-toolkit/math/sumBy";
import { type ReactNode, useState } from "react";
import Svg, { Rect } from "react-native-svg";

import { Box, Card } from "@/components/ui/Box";
import { Scrubber } from "@/components/ui/Scrubber";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useDates } from "@/hooks/useDates";
import { useNow } from "@/hooks/useProgress";
import { useTotals } from "@/hooks/useTotals";
import { pointsPerDay } from "@/rules/history";

const HEIGHT = 96;
const STUB_HEIGHT = 3;
const BAR_SHARE = 0.72;
/** So that a first day of a few points does not fill the chart. */
const LEAST_SCALE = 50;

export function PointsChart(): ReactNode {
  const totals = useTotals();
  const { strings, colours } = usePreferences();
  const { progress } = strings;
  const dates = useDates();
  const days = pointsPerDay(totals, useNow());
  const today = days.length - 1;
  const [selected, setSelected] = useState(today);
  const select = (index: number): void => setSelected(clamp(index, 0, today));

  const total = sumBy(days, ({ points }) => points);
  const scale = Math.max(LEAST_SCALE, ...days.map(({ points }) => points));
  const height = total > 0 ? HEIGHT : STUB_HEIGHT;
  const pitch = 100 / days.length;
  const day = selected === today ? progress.today : dates.day(days[selected].date);
  const reading = `${day}: ${strings.points(days[selected].points)}`;

  return (
    <Card gap={8}>
      <Box spread wrap>
        <Text role="heading" aria-level={2} strong>
          {progress.chart}
        </Text>
        <Text size="small" tone="muted">
          {reading}
        </Text>
      </Box>
      <Scrubber
        label={progress.chart}
        value={selected}
        maximum={today}
        valueText={reading}
        onScrub={(fraction) => select(Math.floor(fraction * days.length))}
        onStep={(direction) => select(selected + direction)}
      >
        <Svg width="100%" height={height}>
          {days.map(({ points }, index) => {
            const length = Math.max(STUB_HEIGHT, (height * points) / scale);
            return (
              <Rect
                key={index}
                x={`${(index + (1 - BAR_SHARE) / 2) * pitch}%`}
                y={height - length}
                width={`${BAR_SHARE * pitch}%`}
                height={length}
                rx={STUB_HEIGHT}
                fill={points > 0 || index === selected ? colours.accent : colours.hairline}
                fillOpacity={points === 0 || index === selected ? 1 : 0.55}
              />
            );
          })}
        </Svg>
      </Scrubber>
      <Box spread aria-hidden>
        {[0, Math.floor(today / 2), today].map((index) => (
          <Text key={index} size="caption" tone="muted">
            {dates.day(days[index].date)}
          </Text>
        ))}
      </Box>
      <Text size="caption" tone="muted">
        {total > 0
          ? progress.chartSummary(
              total,
              days.filter(({ points }) => points > 0).length,
              days.length
            )
          : progress.chartEmpty}
      </Text>
    </Card>
  );
}
