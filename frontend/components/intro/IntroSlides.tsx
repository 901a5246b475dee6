import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText, Button, contentColumn, radii, Screen, spacing, useTheme } from '@/components/ui';

import { DrawingPicture, FurnishingPicture, RenderingPicture } from './IntroPictures';

const SLIDES = [
  {
    Picture: DrawingPicture,
    title: 'Draw it to scale',
    message: 'Drag a finger to make a wall, then type what your tape measure says.',
  },
  {
    Picture: FurnishingPicture,
    title: 'Furnish it your way',
    message: 'Try colours and true-to-size furniture, then walk through it in 3D.',
  },
  {
    Picture: RenderingPicture,
    title: 'See it, then share it',
    message: 'Turn your plan into a realistic picture, and send a link to design together.',
  },
];

interface IntroSlidesProps {
  onSkip: () => void;
  onFinish: () => void;
}

export function IntroSlides({ onSkip, onFinish }: IntroSlidesProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDES.length - 1;
  const pictureSize = Math.min(width - 2 * spacing.xxl, height * 0.38);

  function showNextSlide(): void {
    scrollViewRef.current?.scrollTo({ x: width * (slideIndex + 1), animated: !isMotionReduced });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Button label="Skip" variant="plain" size="compact" onPress={onSkip} style={styles.skipButton} />
      }
      footer={
        <Button
          label={isLastSlide ? 'Get started' : 'Next'}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        testID="intro-slides"
      >
        {SLIDES.map(({ Picture, title, message }, index) => (
          <View key={title} aria-hidden={index !== slideIndex} style={[styles.slide, { width }]}>
            <View aria-hidden style={[styles.picture, { height: pictureSize }]}>
              <Picture size={pictureSize} />
            </View>
            <View style={styles.text}>
              <AppText role="heading" variant="headline" align="center">
                {title}
              </AppText>
              <AppText color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
                {message}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View accessible aria-label={`Page ${slideIndex + 1} of ${SLIDES.length}`} style={styles.dots}>
        {SLIDES.map(({ title }, index) => (
          <View
            key={title}
            style={[
              styles.dot,
              index === slideIndex
                ? { width: 24, backgroundColor: colors.accent }
                : { backgroundColor: colors.outline },
            ]}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', marginRight: spacing.sm },
  slide: { height: '100%', justifyContent: 'center', gap: spacing.xl },
  picture: { alignItems: 'center', justifyContent: 'center' },
  text: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.xxl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
