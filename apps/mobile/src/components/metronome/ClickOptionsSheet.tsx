import {
  BEAT_UNITS,
  CLICK_SOUNDS,
  COUNT_IN_BAR_COUNTS,
  MAX_BEATS_PER_BAR,
  SUBDIVISIONS,
} from '@tactwell/core/metronome';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlay/Sheet';
import { formatVolume } from '@/components/ui/formatVolume';
import { PickerField } from '@/components/ui/PickerField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CappedFontScale, Text } from '@/components/ui/Text';
import { VolumeSlider } from '@/components/ui/VolumeSlider';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { CLICK_SOUND_LABELS, COUNT_IN_LABELS, SUBDIVISION_LABELS } from './settingLabels';
import { SubdivisionNotes } from './SubdivisionNotes';

const BEAT_COUNTS = Array.from({ length: MAX_BEATS_PER_BAR }, (_, index) => index + 1);

const SUBDIVISION_OPTIONS = SUBDIVISIONS.map((value) => ({
  value,
  label: SUBDIVISION_LABELS[value],
  accessibilityLabel: `${SUBDIVISION_LABELS[value]}, ${value} per beat`,
}));

const COUNT_IN_OPTIONS = COUNT_IN_BAR_COUNTS.map((value) => ({
  value,
  label: COUNT_IN_LABELS[value],
}));

function OptionRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.row}>
      <Text weight="medium" style={[styles.rowText, styles.rowLabel]}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function ClickOptionsSheet() {
  const settings = useAppStore('metronome', (state) => state.settings);
  const changeSettings = useAppStore('metronome', (state) => state.changeSettings);
  const adjustSettings = useAppStore('metronome', (state) => state.adjustSettings);
  const commitSettings = useAppStore('metronome', (state) => state.commitSettings);

  return (
    <Sheet title="Click options">
      <CappedFontScale>
        <View style={styles.rows}>
          <OptionRow label="Time signature">
            <PickerField
              label="Beats per bar"
              values={BEAT_COUNTS}
              value={settings.beatsPerBar}
              onChange={(beatsPerBar) => changeSettings({ beatsPerBar })}
            />
            <Text aria-hidden color="textTertiary" style={styles.rowText}>
              /
            </Text>
            <PickerField
              label="Beat unit"
              values={BEAT_UNITS}
              value={settings.beatUnit}
              onChange={(beatUnit) => changeSettings({ beatUnit })}
            />
          </OptionRow>
          <Text weight="medium">Subdivision</Text>
          <SegmentedControl
            label="Subdivision"
            options={SUBDIVISION_OPTIONS}
            value={settings.subdivision}
            onChange={(subdivision) => changeSettings({ subdivision })}
            renderGraphic={(value, color) => <SubdivisionNotes subdivision={value} color={color} />}
          />
          <OptionRow label="Click sound">
            <PickerField
              label="Click sound"
              values={CLICK_SOUNDS}
              value={settings.clickSound}
              formatValue={(sound) => CLICK_SOUND_LABELS[sound]}
              onChange={(clickSound) => changeSettings({ clickSound })}
            />
          </OptionRow>
          <OptionRow label="Count-in">
            <SegmentedControl
              label="Count-in"
              options={COUNT_IN_OPTIONS}
              value={settings.countInBars}
              onChange={(countInBars) => changeSettings({ countInBars })}
              style={styles.control}
            />
          </OptionRow>
          <OptionRow label="Volume">
            <VolumeSlider
              label="Volume"
              volume={settings.volume}
              onChange={(volume) => adjustSettings({ volume })}
              onCommit={commitSettings}
              style={[styles.control, styles.slider]}
            />
            <Text aria-hidden weight="semiBold" tabular style={[styles.rowText, styles.percent]}>
              {formatVolume(settings.volume)}
            </Text>
          </OptionRow>
        </View>
      </CappedFontScale>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  // Top-aligned, so that labels stay beside their field when an iOS wheel unfolds below it.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rowText: { paddingTop: spacing.block },
  rowLabel: { width: 112 },
  control: { flex: 1 },
  slider: { marginHorizontal: -spacing.md },
  percent: { minWidth: sizes.touchTarget, textAlign: 'right' },
});
