import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { AllDone, Chat, Feed, HandOver, Notes, Spreadsheet } from "./office-scenes";
import { ink, soft, tint } from "./palette";
import { Cone, Crew, Service, Site, Toolbox } from "./site-scenes";
import { CameraDenied, NoResults, Offline } from "./trouble-scenes";

const SCENES = {
  tools: Toolbox,
  noResults: NoResults,
  crew: Crew,
  projects: Site,
  activity: Feed,
  history: HandOver,
  notes: Notes,
  service: Service,
  import: Spreadsheet,
  support: Chat,
  cameraDenied: CameraDenied,
  offline: Offline,
  error: Cone,
  allDone: AllDone,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 180 }: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 160 128">
        <Circle cx={80} cy={65} r={61} fill={tint} />
        <Circle cx={11} cy={86} r={3.5} fill={soft} />
        <G fill="none" stroke={ink} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M146 22v10m-5-5h10" stroke={soft} />
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
