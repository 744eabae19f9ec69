import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { blue, green, paper, soft } from "./palette";

function Clipboard(): ReactElement {
  return (
    <>
      <Rect x={44} y={26} width={66} height={84} rx={8} fill={paper} />
      <Rect x={62} y={19} width={30} height={14} rx={5} fill={blue} />
      <Path d="M57 51h40M57 65h32M57 79h22" stroke={soft} strokeWidth={5} />
    </>
  );
}

export function Notes(): ReactElement {
  return (
    <>
      <Clipboard />
      <G transform="rotate(35 110 76)">
        <Path d="M103 48a4 4 0 0 1 4-4h6a4 4 0 0 1 4 4v46h-14z" fill={blue} />
        <Path d="M103 94h14l-7 14zM103 53h14v6h-14z" fill={paper} />
      </G>
    </>
  );
}

export function AllDone(): ReactElement {
  return (
    <>
      <Clipboard />
      <Circle cx={108} cy={90} r={22} fill={green} stroke={paper} strokeWidth={4} />
      <Path d="M98 90l7 8 13-15" stroke={paper} strokeWidth={5} />
    </>
  );
}

export function Feed(): ReactElement {
  return (
    <>
      <Path d="M38 36v60" />
      {[24, 54, 84].map((y, index) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Circle cx={38} cy={12} r={6} fill={index === 0 ? blue : paper} />
          <Rect x={53} width={74} height={24} rx={7} fill={paper} />
          <Rect
            x={59}
            y={6}
            width={12}
            height={12}
            rx={3}
            fill={index === 0 ? blue : soft}
            stroke="none"
          />
          <Path d={`M80 12h${36 - index * 8}`} stroke={soft} strokeWidth={5} />
        </G>
      ))}
    </>
  );
}

export function HandOver(): ReactElement {
  return (
    <>
      <Circle cx={72} cy={60} r={37} fill={soft} />
      <Circle cx={72} cy={60} r={28} fill={paper} />
      <Path d="M72 43v17l-11 8" strokeWidth={4} />
      <Circle cx={108} cy={89} r={21} fill={blue} />
      <Path d="M99 83h19l-5-5M117 95H98l5 5" stroke={paper} strokeWidth={3.5} />
    </>
  );
}

export function Spreadsheet(): ReactElement {
  return (
    <>
      <Rect x={32} y={26} width={84} height={74} rx={8} fill={paper} />
      <Path d="M34 63h80M34 81h80M60 45v53M88 45v53" stroke={soft} strokeLinecap="butt" />
      <Path d="M32 45V34a8 8 0 0 1 8-8h68a8 8 0 0 1 8 8v11z" fill={soft} />
      <Circle cx={112} cy={90} r={20} fill={blue} />
      <Path d="M112 100V81m-8 7l8-8 8 8" stroke={paper} strokeWidth={4} />
    </>
  );
}

export function Chat(): ReactElement {
  return (
    <>
      <Path
        d="M40 24h52a10 10 0 0 1 10 10v24a10 10 0 0 1-10 10H54L40 80V68a10 10 0 0 1-10-10V34a10 10 0 0 1 10-10z"
        fill={paper}
      />
      <Path d="M45 39h42M45 52h22" stroke={soft} strokeWidth={5} />
      <Path
        d="M82 58h40a10 10 0 0 1 10 10v19a10 10 0 0 1-10 10v12l-14-12H82a10 10 0 0 1-10-10V68a10 10 0 0 1 10-10z"
        fill={blue}
      />
      {[89, 102, 115].map((x) => (
        <Circle key={x} cx={x} cy={78} r={3.5} fill={paper} stroke="none" />
      ))}
    </>
  );
}
