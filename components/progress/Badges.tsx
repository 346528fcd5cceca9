import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Box";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Disc } from "@/components/ui/Disc";
import { Grid } from "@/components/ui/Grid";
import { Section } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Label, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { BADGES, type EmblemBadge } from "@/course/badges";
import { countRecorded } from "@/course/lookup";
import { useDates } from "@/hooks/useDates";
import { useWholeProgress } from "@/hooks/useProgress";
import { MEASURES } from "@/rules/badges";

function Emblem({
  badge,
  earned,
  size,
}: {
  badge: EmblemBadge;
  earned: boolean;
  size: number;
}): ReactNode {
  return (
    <Disc size={size} fill={earned ? "accent" : "page"} ringed={earned}>
      <Icon name={badge.emblem} tone={earned ? "onFill" : "muted"} size={size / 2} />
    </Disc>
  );
}

export function Badges(): ReactNode {
  const { strings, language, titleOf } = usePreferences();
  const { narrow } = useLayout();
  const dates = useDates();
  const progress = useWholeProgress();
  const [opened, setOpened] = useState<EmblemBadge>();
  const close = (): void => setOpened(undefined);

  const reached = ({ rule, target }: EmblemBadge): number =>
    Math.min(target, MEASURES[rule](progress));
  const distanceOf = (badge: EmblemBadge): string =>
    strings.countOf(strings.number(reached(badge)), strings.number(badge.target));
  const unlock = opened && progress.badges[opened.id];

  return (
    <Section
      label={strings.progress.badges}
      aside={
        <Label>{strings.countOf(countRecorded(BADGES, progress.badges), BADGES.length)}</Label>
      }
    >
      <Card style={styles.card}>
        <Grid columns={narrow ? 3 : 4} gap={2}>
          {BADGES.map((badge) => {
            const earned = Boolean(progress.badges[badge.id]);
            const distance = earned ? strings.progress.earned : distanceOf(badge);
            return (
              <Touchable
                key={badge.id}
                aria-label={`${titleOf(badge)}: ${distance}`}
                onPress={() => setOpened(badge)}
                style={styles.badge}
              >
                <Emblem badge={badge} earned={earned} size={52} />
                <Text size="caption" tone={earned ? "ink" : "muted"} centred style={styles.title}>
                  {titleOf(badge)}
                </Text>
                {!earned && (
                  <Text size="caption" tone="muted" italic centred>
                    {distance}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Grid>
      </Card>
      {opened && (
        <Dialog label={titleOf(opened)} onClose={close}>
          <Card centred>
            <Emblem badge={opened} earned={Boolean(unlock)} size={80} />
            <Text role="heading" size="heading" strong centred>
              {titleOf(opened)}
            </Text>
            <Text centred>{opened.description[language]}</Text>
            {!unlock && <ProgressBar fraction={reached(opened) / opened.target} />}
            <Text size="small" tone="muted">
              {unlock
                ? strings.progress.earnedOn(dates.date(unlock.unlockedAt))
                : distanceOf(opened)}
            </Text>
            <Button look="onCard" label={strings.close} onPress={close} style={styles.close} />
          </Card>
        </Dialog>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingVertical: 8 },
  badge: {
    alignItems: "center",
    paddingHorizontal: 3,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
  },
  title: { marginTop: 4 },
  close: { alignSelf: "stretch" },
});
