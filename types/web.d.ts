import "react-native";

// Props that react-native-web passes to the DOM and that phones ignore.
declare module "react-native" {
  interface TextProps {
    lang?: string;
    dataSet?: Record<string, string>;
    "aria-level"?: number;
  }
  interface ViewProps {
    lang?: string;
    dataSet?: Record<string, string>;
    inert?: boolean;
    "aria-current"?: "page" | "step" | boolean;
    onClick?: () => void;
    onKeyDown?: (event: React.KeyboardEvent) => void;
    onMouseDown?: (event: React.MouseEvent) => void;
  }
}
