import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { colors, radius } from "@/theme";

import { usePhotoSource } from "./use-photo-source";

interface PhotoProps {
  /** Null shows a placeholder. */
  photoKey: string | null;
  /** A full photo shows its thumbnail until it has loaded. */
  quality?: "thumbnail" | "full";
  fit?: ImageContentFit;
  /** Makes it a rounded square of this size. Otherwise the style sizes it. */
  size?: number;
  /** Leave it out where the words beside the photo say what it shows. */
  label?: string;
  /** Reports width over height once the photo has loaded. */
  onShape?: (shape: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photoKey,
  quality = "thumbnail",
  fit = "cover",
  size,
  label,
  onShape,
  style,
}: PhotoProps): ReactElement {
  const square = size !== undefined && { width: size, height: size, borderRadius: radius.input };
  const description = label
    ? ({ role: "img", accessible: true, "aria-label": label } as const)
    : {};
  return (
    <View {...description} style={[styles.frame, square, style]}>
      <Icon
        name={photoKey ? "image" : "handyman"}
        size={size ? size * 0.45 : 44}
        color={photoKey ? colors.borderStrong : colors.control}
      />
      {photoKey && <Layer imageKey={thumbnailKeyOf(photoKey)} fit={fit} onShape={onShape} />}
      {photoKey && quality === "full" && <Layer imageKey={photoKey} fit={fit} onShape={onShape} />}
    </View>
  );
}

interface LayerProps extends Pick<PhotoProps, "fit" | "onShape"> {
  imageKey: string;
}

function Layer({ imageKey, fit, onShape }: LayerProps): ReactElement | null {
  const { uri, tryAgainLater } = usePhotoSource(imageKey);
  if (!uri) return null;
  return (
    <Image
      // A signed URL changes each time, so the cache goes by the key.
      source={{ uri, cacheKey: imageKey }}
      recyclingKey={imageKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      // A photo shown whole can be zoomed, so it needs every pixel.
      allowDownscaling={fit !== "contain"}
      accessibilityLabel=""
      onLoad={({ source }) => onShape?.(source.width / source.height)}
      onError={tryAgainLater}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.border,
  },
});
