import { useEffect, useEffectEvent, useState } from "react";
import { create } from "zustand";

export const SHEET_EXIT_MS = 160;

/** iOS lets go of a modal a few frames after React does, and only tells one that is still mounted. */
const NATIVE_DISMISS_MS = 100;

const useClosingCount = create<number>(() => 0);

function countClosing(change: 1 | -1): void {
  useClosingCount.setState((count) => count + change);
}

/**
 * Whether a sheet's modal is mounted. It stays through its slide out, and it waits for other sheets
 * to finish closing, because iOS never shows a modal that is presented while another is leaving.
 */
export function useSheetPresence(visible: boolean, onClosed?: () => void): boolean {
  const [present, setPresent] = useState(false);
  const mayEnter = useClosingCount((count) => visible && !present && count === 0);
  const isLeaving = present && !visible;
  const reportClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (!mayEnter) return;
    // A tick later, so that a sheet closed by the same press has been counted.
    const timer = setTimeout(() => setPresent(true));
    return () => clearTimeout(timer);
  }, [mayEnter]);

  useEffect(() => {
    if (!isLeaving) return;
    countClosing(1);
    const timer = setTimeout(() => setPresent(false), SHEET_EXIT_MS);
    return () => {
      clearTimeout(timer);
      countClosing(-1);
    };
  }, [isLeaving]);

  useEffect(() => {
    if (!present) return;
    return () => {
      countClosing(1);
      setTimeout(() => {
        countClosing(-1);
        reportClosed();
      }, NATIVE_DISMISS_MS);
    };
  }, [present]);

  return present;
}

/**
 * Whether a modal that opens sheets of its own is shown. It stays until they are gone: asked to
 * dismiss a modal that still has one on top, iOS dismisses that one and leaves the first for good.
 */
export function useSheetHostPresence(visible: boolean): boolean {
  const [present, setPresent] = useState(visible);
  if (visible && !present) setPresent(true);
  const mayLeave = useClosingCount((count) => present && !visible && count === 0);

  useEffect(() => {
    if (!mayLeave) return;
    // A tick later, so that a sheet closed by the same press has been counted.
    const timer = setTimeout(() => setPresent(false));
    return () => clearTimeout(timer);
  }, [mayLeave]);

  return present;
}
