import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { amber, blue, paper, soft, tint } from "./palette";

function BlockedSign(): ReactElement {
  return (
    <>
      <Circle cx={114} cy={92} r={20} fill={amber} stroke={paper} strokeWidth={4} />
      <Circle cx={114} cy={92} r={9.5} stroke={paper} strokeWidth={3.5} />
      <Path d="M108 86l12 12" stroke={paper} strokeWidth={3.5} />
    </>
  );
}

export function NoResults(): ReactElement {
  return (
    <>
      <Rect x={28} y={28} width={78} height={54} rx={8} fill={paper} />
      <Path d="M41 41v28M58 41v28M75 41v28M93 41v28" stroke={soft} strokeWidth={5} />
      <Path d="M49 41v28M66 41v28M84 41v28" stroke={soft} />
      <Rect transform="rotate(-45 96 72)" x={90} y={94} width={12} height={28} rx={6} fill={blue} />
      <Circle cx={96} cy={72} r={25} fill={blue} />
      <Circle cx={96} cy={72} r={17} fill={tint} />
      <Path d="M90 66l12 12m0-12L90 78" strokeWidth={3.5} />
    </>
  );
}

export function CameraDenied(): ReactElement {
  return (
    <>
      <Path d="M58 42l6-13h26l6 13z" fill={soft} />
      <Rect x={32} y={40} width={90} height={62} rx={10} fill={blue} />
      <Circle cx={77} cy={71} r={20} fill={paper} />
      <Circle cx={77} cy={71} r={10} fill={soft} />
      <Path d="M42 52h6" stroke={paper} strokeWidth={4} />
      <BlockedSign />
    </>
  );
}

export function Offline(): ReactElement {
  return (
    <>
      <Path d="M50 92a22 22 0 0 1-2-44 30 30 0 0 1 58 2 21 21 0 0 1 4 42z" fill={paper} />
      <Path d="M60 78v-5" stroke={blue} strokeWidth={6} />
      <Path d="M71 78V66M82 78V58M93 78V50" stroke={soft} strokeWidth={6} />
      <BlockedSign />
    </>
  );
}
