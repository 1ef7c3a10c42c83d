import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { layout } from '../../constants/styles.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { GuideStep } from './GuideStep.js';

function StepProgress({ label, position, total }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={position}
      aria-valuemax={total}
      style={layout.stack}
    >
      <View style={[layout.row, layout.tightStack]}>
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < position ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
    </View>
  );
}

/** The current step is the route parameter `stepId`, and is not stored. */
export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const steps = useLocalizedRecords('guideSteps');
  const scrollRef = useRef(null);
  const stepIndex = Math.max(
    steps.findIndex(({ id }) => id === route.params?.stepId),
    0,
  );
  const step = steps[stepIndex];
  const progress = { position: stepIndex + 1, total: steps.length };
  const progressLabel = t('guide.progress', progress);
  useAnnouncement(`${progressLabel}, ${step.title}`);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  const renderStepButton = (targetStep, props) => (
    <Button
      style={layout.grow}
      disabled={!targetStep}
      onPress={() => navigation.setParams({ stepId: targetStep.id })}
      {...props}
    />
  );
  return (
    <ScrollScreen
      title={t('guide.title')}
      scrollRef={scrollRef}
      footer={
        <View style={layout.wrapRow}>
          {renderStepButton(steps[stepIndex - 1], { label: t('guide.back') })}
          {renderStepButton(steps[stepIndex + 1], { label: t('guide.next'), mode: 'contained' })}
        </View>
      }
    >
      <StepProgress label={progressLabel} {...progress} />
      <Heading variant="display">{step.title}</Heading>
      <GuideStep step={step} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: 3 } });
