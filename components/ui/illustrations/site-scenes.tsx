import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { blue, ink, paper, soft } from "./palette";

export function Toolbox(): ReactElement {
  return (
    <>
      <G transform="rotate(-16 58 64)">
        <Rect x={54} y={34} width={8} height={38} fill={paper} />
        <Path d="M44 24h20q10 1 13 13l-11-3v3H44z" fill={soft} />
      </G>
      <Path
        transform="rotate(16 102 64)"
        d="M98 72V45a12 12 0 0 1-1-22v11h10V23a12 12 0 0 1-1 22v27z"
        fill={paper}
      />
      <Path d="M68 62v-6a5 5 0 0 1 5-5h14a5 5 0 0 1 5 5v6" />
      <Rect x={36} y={66} width={88} height={44} rx={7} fill={blue} />
      <Rect x={32} y={62} width={96} height={18} rx={6} fill={soft} />
      <Rect x={50} y={74} width={11} height={14} rx={3} fill={paper} />
      <Rect x={99} y={74} width={11} height={14} rx={3} fill={paper} />
    </>
  );
}

function Worker({ at, color }: { at: string; color: string }): ReactElement {
  return (
    <G transform={at}>
      <Path d="M-27 0v-8a20 20 0 0 1 20-20H7A20 20 0 0 1 27-8v8z" fill={color} />
      <Path d="M-12-23v19M12-23v19" stroke={paper} />
      <Circle cy={-46} r={15} fill={paper} />
      <Path d="M-17-51a17 18 0 0 1 34 0z" fill={color} />
      <Rect x={-4} y={-72} width={8} height={13} rx={2} fill={paper} />
      <Path d="M-22-51h44" strokeWidth={4} />
    </G>
  );
}

export function Crew(): ReactElement {
  return (
    <>
      <Worker at="translate(107 110) scale(0.9)" color={soft} />
      <Worker at="translate(62 110) scale(1.1)" color={blue} />
    </>
  );
}

export function Site(): ReactElement {
  return (
    <>
      <Rect x={40} y={36} width={13} height={74} fill={paper} />
      <Path d="M40 44l13 13-13 13 13 13-13 13 13 13M30 32l16-16 62 16M104 39v13" />
      <Rect x={26} y={32} width={98} height={7} rx={2} fill={blue} />
      <Rect x={91} y={52} width={26} height={8} rx={2} fill={soft} />
      <Rect x={102} y={86} width={26} height={24} rx={2} fill={soft} />
      <Rect x={66} y={70} width={40} height={40} rx={3} fill={blue} />
      <Path d="M76 81h5m10 0h5M76 91h5m10 0h5M76 101h5m10 0h5" stroke={paper} strokeWidth={4} />
      <Path d="M30 110h104" />
    </>
  );
}

export function Service(): ReactElement {
  return (
    <>
      {[0, 45, 90, 135].map((angle) => (
        <Rect
          key={angle}
          transform={`rotate(${angle} 66 58)`}
          x={59}
          y={24}
          width={14}
          height={68}
          rx={3}
          fill={soft}
        />
      ))}
      <Circle cx={66} cy={58} r={25} fill={soft} />
      <Circle cx={66} cy={58} r={10} fill={paper} />
      <G transform="rotate(40 96 76)">
        <Path
          d="M89 108V68a18 18 0 0 1 0-33v16h14V35a18 18 0 0 1 0 33v40a7 7 0 0 1-14 0z"
          fill={blue}
        />
        <Path d="M96 80v26" stroke={paper} />
      </G>
    </>
  );
}

export function Cone(): ReactElement {
  return (
    <>
      <Path d="M74 24h12l22 78H52z" fill={blue} />
      <Path d="M68 46h24l4 14H64zM60 74h40l4 14H56z" fill={paper} />
      <Rect x={40} y={101} width={80} height={9} rx={4} fill={ink} />
      <Path d="M106 38l9-8M112 52l12-2M54 38l-9-8M48 52l-12-2" stroke={blue} />
    </>
  );
}
