// Import this file only from .ios files: @expo/ui/swift-ui binds native code on import.
import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { RecordingStatus } from 'services/interfaces/recordingDisplay';

/**
 * Babel turns this function into a string for a separate runtime. It can use only its arguments
 * and the imports above under their original names, so its constants and helpers are local.
 */
export function renderLiveActivity(
  status: RecordingStatus,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = {
    background: '#202124',
    text: '#E8EAED',
    label: '#ADB3B9',
    recording: '#F28B82',
    inactive: '#FDD663',
  };
  const timerRangeMs = 7 * 24 * 60 * 60 * 1000;
  const timerStartMs = environment.isStale ? null : status.timerStartMs;

  const renderValue = (size: number, value: string | null): ReactElement => {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.text),
      multilineTextAlignment('center'),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
    // A null value is the elapsed time, which the system advances between updates.
    return value === null && timerStartMs !== null ? (
      <Text
        modifiers={modifiers}
        countsDown={false}
        timerInterval={{
          lower: new Date(timerStartMs),
          upper: new Date(timerStartMs + timerRangeMs),
        }}
      />
    ) : (
      <Text modifiers={modifiers}>{value ?? status.elapsedTime}</Text>
    );
  };

  const renderMetric = (label: string, value: string | null): ReactElement => (
    <VStack spacing={2} modifiers={[frame({ maxWidth: 1000 })]}>
      {renderValue(24, value)}
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.label)]}>
        {label}
      </Text>
    </VStack>
  );

  const icon = (
    <Image
      systemName={timerStartMs === null ? 'pause.circle' : 'record.circle'}
      color={timerStartMs === null ? colors.inactive : colors.recording}
      size={18}
    />
  );
  const heading = (
    <HStack spacing={6}>
      {icon}
      {renderValue(15, environment.isStale ? status.staleTitle : status.title)}
    </HStack>
  );
  const metrics = (
    <HStack spacing={8}>
      {renderMetric(status.labels.elapsedTime, null)}
      {renderMetric(status.labels.distance, status.distance)}
      {renderMetric(
        status.labels.speed,
        environment.isStale ? '–' : status.speed,
      )}
    </HStack>
  );

  return {
    banner: (
      <VStack
        alignment='leading'
        spacing={12}
        modifiers={[
          padding({ all: 16 }),
          activityBackgroundTint(colors.background),
        ]}
      >
        {heading}
        {metrics}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderValue(14, status.distance),
    minimal: icon,
    expandedCenter: heading,
    expandedBottom: metrics,
  };
}
