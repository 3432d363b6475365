import type { ComponentProps } from 'react';
import { formatVolume } from './formatVolume';
import { Slider } from './Slider';

type SliderProps = ComponentProps<typeof Slider>;

interface VolumeSliderProps extends Pick<
  SliderProps,
  'label' | 'thumbSize' | 'inactive' | 'style'
> {
  /** From 0 to 1. */
  volume: number;
  onChange: (volume: number) => void;
  onCommit?: () => void;
}

export function VolumeSlider({ volume, onChange, ...props }: VolumeSliderProps) {
  return (
    <Slider
      value={Math.round(volume * 100)}
      valueText={formatVolume(volume)}
      min={0}
      max={100}
      accessibilityStep={5}
      onChange={(percent) => onChange(percent / 100)}
      {...props}
    />
  );
}
