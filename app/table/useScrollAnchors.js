import { useCallback, useRef } from 'react';

import { SPACING } from '../../constants/spacing.js';

/** Scrolls the view of `scrollRef` to the descendants of `contentRef` that register under a key. */
export function useScrollAnchors() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewsRef = useRef(new Map());

  const registerAnchor = useCallback((key, view) => {
    viewsRef.current.set(key, view);
  }, []);

  const scrollToAnchor = useCallback((key, { animated = true } = {}) => {
    viewsRef.current.get(key)?.measureLayout(contentRef.current, (x, y) => {
      scrollRef.current?.scrollTo({ y: y - SPACING.sm, animated });
    });
  }, []);

  return { scrollRef, contentRef, registerAnchor, scrollToAnchor };
}
