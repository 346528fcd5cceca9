import type { LegendListProps } from "@legendapp/list/react-native";
import { Fragment, type ReactNode, type Ref, useImperativeHandle } from "react";

const SCREENFUL = 12;

type Props<Item> = Pick<LegendListProps<Item>, "keyExtractor"> & {
  ref?: Ref<unknown>;
  data: Item[];
  initialScrollIndex?: number;
  renderItem: (row: { item: Item; index: number; data: Item[] }) => ReactNode;
};

/** The real list draws no rows until it has been laid out. This one draws its first screenful. */
export function LegendList<Item>({
  ref,
  data,
  initialScrollIndex: first = 0,
  keyExtractor,
  renderItem,
}: Props<Item>) {
  useImperativeHandle(ref, () => ({
    getState: () => ({ scroll: 0 }),
    scrollToIndex: async () => {},
    scrollToOffset: async () => {},
  }));

  return data
    .slice(first, first + SCREENFUL)
    .map((item, place) => (
      <Fragment key={keyExtractor(item, first + place)}>
        {renderItem({ item, index: first + place, data })}
      </Fragment>
    ));
}
