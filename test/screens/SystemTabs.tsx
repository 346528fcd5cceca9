// The system draws a phone's tab bar and hides the tabs that are not selected. These do so here.
import { createContext, use } from "react";
import { Pressable, View } from "react-native";
import type { TabsHostProps, TabsScreenProps } from "react-native-screens";

type TabEvent = Parameters<TabsHostProps["onTabSelected"]>[0];

const HostContext = createContext<TabsHostProps>(undefined);

export function Host(props: TabsHostProps) {
  return <HostContext value={props}>{props.children}</HostContext>;
}

export function Screen({ screenKey, title, children }: TabsScreenProps) {
  const { navStateRequest, onTabSelected } = use(HostContext);
  const selected = navStateRequest.selectedScreenKey === screenKey;
  const nativeEvent = {
    selectedScreenKey: screenKey,
    provenance: navStateRequest.baseProvenance + 1,
    actionOrigin: "user",
  };

  return (
    <>
      <Pressable
        role="tab"
        aria-label={title}
        aria-selected={selected}
        onPress={() => onTabSelected({ nativeEvent } as TabEvent)}
      />
      <View aria-hidden={!selected}>{children}</View>
    </>
  );
}
