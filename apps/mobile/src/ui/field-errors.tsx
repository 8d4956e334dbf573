import { createContext, use, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from './theme';

interface InvalidFieldRegistry {
  registerField: (field: View) => () => void;
  scrollToFirstField: () => Promise<void>;
}

export const InvalidFieldContext = createContext<InvalidFieldRegistry | null>(null);

function measureOffset(field: View, content: View): Promise<number> {
  return new Promise((resolve) =>
    field.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );
}

/** Tracks the invalid fields inside `contentRef`, the only child of `scrollRef`. */
export function useInvalidFieldRegistry(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): InvalidFieldRegistry {
  return useMemo(() => {
    const fields = new Set<View>();
    return {
      registerField: (field) => {
        fields.add(field);
        return () => fields.delete(field);
      },
      scrollToFirstField: async () => {
        const content = contentRef.current;
        if (!content) return;
        const offset = Math.min(...(await Promise.all([...fields].map((field) => measureOffset(field, content)))));
        if (Number.isFinite(offset)) scrollRef.current?.scrollTo({ y: Math.max(0, offset - SPACE.lg) });
      },
    };
  }, [scrollRef, contentRef]);
}

/** Returns the ref for a field's view, which is registered while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const registry = use(InvalidFieldContext);
  const ref = useRef<View>(null);
  useEffect(() => (isInvalid && ref.current ? registry?.registerField(ref.current) : undefined), [isInvalid, registry]);
  return ref;
}

/** Scrolls to the topmost invalid field each time `failure` becomes a new truthy value. */
export function useScrollToFirstError(failure: unknown): void {
  const registry = use(InvalidFieldContext);
  useEffect(() => {
    if (!failure) return;
    // A frame later, the fields have registered and their messages are laid out.
    const frame = requestAnimationFrame(() => void registry?.scrollToFirstField());
    return () => cancelAnimationFrame(frame);
  }, [failure, registry]);
}
