import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import type { Amplification } from './useAmplification';

export function LouderChip({ status, toggleAmplification }: Amplification): ReactElement | null {
  if (status === 'unavailable') return null;
  return <Chip icon={Ear} label="Louder" isSelected={status !== 'off'} onPress={toggleAmplification} />;
}
