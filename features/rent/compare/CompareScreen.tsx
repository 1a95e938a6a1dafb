import { useLocalSearchParams } from 'expo-router';
import { MissingScenario } from '../MissingScenario';
import { comparedLetters } from '../rules/compare';
import { useScenarios } from '../useScenarios';
import { Comparison } from './Comparison';
import { ScenarioPicker } from './ScenarioPicker';

/** Compares the scenarios that the link names, or asks which to compare. */
export function CompareScreen() {
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const scenarios = useScenarios();
  if (!ids) return <ScenarioPicker scenarios={scenarios} />;
  const chosen = String(ids)
    .split(',', comparedLetters.length)
    .flatMap((id) => scenarios.filter((scenario) => scenario.id === id));
  return chosen.length > 1 ? <Comparison scenarios={chosen} /> : <MissingScenario />;
}
