import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { colors, radius } from "@/theme";

import { AwaitedPhotoNote } from "./awaited-photo-note";
import { type PhotoSource, usePhotoSource } from "./use-photo-source";

interface PhotoProps {
  /** Null shows a placeholder. */
  photoKey: string | null;
  /** The time of the record that the photo belongs to, if it has one. */
  recordedAt?: number;
  /** A full photo shows its thumbnail until it has loaded. */
  quality?: "thumbnail" | "full";
  fit?: ImageContentFit;
  /** Makes it a rounded square of this size. Otherwise the style sizes it. */
  size?: number;
  /** Leave it out where the words beside the photo say what it shows. */
  label?: string;
  /** For a photo that is borrowed from another tool. */
  isFaded?: boolean;
  /** Reports width over height once the photo has loaded. */
  onShape?: (shape: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photoKey,
  recordedAt,
  quality = "thumbnail",
  fit = "cover",
  size,
  label,
  isFaded = false,
  onShape,
  style,
}: PhotoProps): ReactElement {
  const thumbnailKey = photoKey && thumbnailKeyOf(photoKey);
  const fullKey = quality === "full" ? photoKey : null;
  const thumbnail = usePhotoSource(thumbnailKey);
  const full = usePhotoSource(fullKey);
  const square = size !== undefined && { width: size, height: size, borderRadius: radius.input };
  const description = label
    ? ({ role: "img", accessible: true, "aria-label": label } as const)
    : {};
  return (
    <View
      {...description}
      style={[styles.frame, square, isFaded && styles.faded, fit === "cover" && styles.tile, style]}
    >
      <Icon
        name={photoKey ? "image" : "handyman"}
        size={size ? size * 0.45 : 44}
        color={photoKey ? colors.borderStrong : colors.control}
      />
      {photoKey && thumbnail.isAbsent && (
        <AwaitedPhotoNote photoKey={photoKey} recordedAt={recordedAt} size={size} />
      )}
      {thumbnailKey && <Layer imageKey={thumbnailKey} {...thumbnail} fit={fit} onShape={onShape} />}
      {fullKey && <Layer imageKey={fullKey} {...full} fit={fit} onShape={onShape} />}
    </View>
  );
}

interface LayerProps extends PhotoSource, Pick<PhotoProps, "fit" | "onShape"> {
  imageKey: string;
}

function Layer({ imageKey, uri, tryAgainLater, fit, onShape }: LayerProps): ReactElement | null {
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
  // A browser drops a click if the image under it is replaced meanwhile, so the frame takes it.
  tile: { pointerEvents: "box-only" },
  faded: { opacity: 0.55 },
});
