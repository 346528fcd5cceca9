import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import type { Colour } from "@/constants/palette";

import { Box } from "./Box";
import { Icon } from "./Icon";

type Props = { icon: IconName; label: string; tone?: Colour };

/** An icon that carries meaning of its own, and so is read out. */
export function StatusMark({ icon, label, tone = "correct" }: Props): ReactNode {
  return (
    <Box accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} size={22} />
    </Box>
  );
}
