import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";

import { t } from "@/domain/language/words";

import { Button } from "./button";
import { useToast } from "./toast";

const MAP_SEARCH = Platform.select({
  ios: "https://maps.apple.com/?q=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

interface MapLinkProps {
  /** A street address, or "latitude,longitude". */
  place: string;
}

/** Opens a place in the device's own maps app. */
export function MapLink({ place }: MapLinkProps): ReactElement {
  const toast = useToast();
  function open(): void {
    Linking.openURL(MAP_SEARCH + encodeURIComponent(place)).catch(() => {
      toast(t("No maps app could open this place."), "error");
    });
  }
  return (
    <Button role="link" label={t("Map")} icon="place" variant="link" size="medium" onPress={open} />
  );
}
