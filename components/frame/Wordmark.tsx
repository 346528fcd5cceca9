import type { ReactNode } from "react";

import { Sentence } from "@/components/ui/Marked";

export function Wordmark(): ReactNode {
  return (
    <Sentence size="display" strong>
      And[é]n
    </Sentence>
  );
}
