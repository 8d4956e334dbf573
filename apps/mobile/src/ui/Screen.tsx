import ArrowLeft from '@lucide/icons/icons/arrow-left';
import { router } from 'expo-router';
import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { InvalidFieldContext, useInvalidFieldRegistry } from './field-errors';
import { Column, layoutStyles, Row } from './layout';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, SPACE, useAppTheme } from './theme';

/** Goes to the previous screen, or to Home if this one was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  /** Defaults to `goBack`. Null hides the button, as on a top-level screen or in a side pane. */
  onBack?: (() => void) | null;
  headerActions?: ReactNode;
}

function Header({ title, onBack = goBack, headerActions }: HeaderProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row
      gap="xs"
      style={[styles.header, { borderColor: colors.outlineVariant, paddingLeft: onBack ? SPACE.xs : SPACE.lg }]}
    >
      {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <Text variant="titleLarge" role="heading" numberOfLines={2} style={layoutStyles.fill}>
        {title}
      </Text>
      {headerActions}
    </Row>
  );
}

/** The bar of actions at the bottom of a screen or pane. The primary action goes last. */
export function ActionBar({ notice, children }: PropsWithChildren<{ notice?: ReactNode }>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.actionBar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {notice}
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

export interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** `page` scrolls and pads a readable column. `fill` leaves both to the children, such as a list. */
  layout?: 'page' | 'fill';
  hidesHeader?: boolean;
  /** A `page` scrolls back to the top when this changes. */
  scrollKey?: string;
  /** Usually an `ActionBar`. */
  footer?: ReactNode;
}

export function Screen({
  layout = 'page',
  hidesHeader,
  scrollKey,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldRegistry = useInvalidFieldRegistry(scrollRef, contentRef);
  useLayoutEffect(() => {
    if (scrollKey !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  return (
    <InvalidFieldContext value={invalidFieldRegistry}>
      <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
        {!hidesHeader && <Header {...headerProps} />}
        {layout === 'fill' ? (
          <View style={layoutStyles.fill}>{children}</View>
        ) : (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View ref={contentRef} collapsable={false} style={styles.page}>
              {children}
            </View>
          </ScrollView>
        )}
        {footer}
      </View>
    </InvalidFieldContext>
  );
}

/** A titled part of a page, under a rule. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Column>
      <Text
        variant="labelMedium"
        tone="faint"
        role="heading"
        style={[styles.sectionTitle, { borderColor: colors.outlineVariant }]}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingRight: SPACE.sm, borderBottomWidth: 1 },
  page: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 20,
    padding: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  actionBar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
  actions: { justifyContent: 'flex-end' },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.6, paddingVertical: SPACE.xs, borderBottomWidth: 1 },
});
