import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect, Text } from "react-native-svg";

import { labelBoxesOf, type LabelPaper } from "@/domain/labels/label-paper";
import { colors, fonts } from "@/theme";

const WIDTH = 132;

interface PaperPreviewProps {
  paper: LabelPaper;
  startAt: number;
  labelCount: number;
}

/** The first sheet, with each position numbered and those that will be printed in blue. */
export function PaperPreview({ paper, startAt, labelCount }: PaperPreviewProps): ReactElement {
  const { width, height } = paper.page;
  const fontSize = Math.min(paper.label.height * 0.75, 48);

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={(WIDTH * height) / width} viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} rx={28} fill={colors.track} />
        {labelBoxesOf(paper).map((box, index) => {
          const position = index + 1;
          const isPrinted = position >= startAt && position < startAt + labelCount;
          return (
            <Fragment key={position}>
              <Rect
                {...box}
                rx={14}
                fill={isPrinted ? colors.brand : colors.card}
                stroke={colors.track}
                strokeWidth={6}
              />
              <Text
                x={box.x + box.width / 2}
                y={box.y + box.height / 2 + fontSize * 0.36}
                textAnchor="middle"
                fontSize={fontSize}
                fontFamily={fonts.semibold}
                fill={isPrinted ? colors.textInverse : colors.textMuted}
              >
                {position}
              </Text>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
