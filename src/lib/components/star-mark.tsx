import type { ReactElement } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { useColors } from "@/src/lib/hooks/use-appearance";

interface StarProps {
  side: number;
  cornerRadius: number;
}

/** Two squares about the origin, one turned by 45 degrees. */
function EightPointedStar({ side, cornerRadius }: StarProps): ReactElement {
  const square = { x: -side / 2, y: -side / 2, width: side, height: side };
  return (
    <>
      <Rect {...square} rx={cornerRadius} />
      <Rect {...square} rx={cornerRadius} transform="rotate(45)" />
    </>
  );
}

/** The app's mark: the eight-pointed star of Persian tilework. */
export function StarMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-60 -60 120 120">
      <G fill={colors.primaryContainer}>
        <EightPointedStar side={86} cornerRadius={6} />
      </G>
      <G fill="none" stroke={colors.primary} strokeWidth={2.5}>
        <EightPointedStar side={48} cornerRadius={3} />
      </G>
      <Circle r={8} fill={colors.favorite} />
    </Svg>
  );
}
