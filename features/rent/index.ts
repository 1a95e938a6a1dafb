export { CompareButton } from './compare/CompareButton';
export { CompareScreen } from './compare/CompareScreen';
export { EditorScreen } from './editor/EditorScreen';
export { ScenarioList } from './list/ScenarioList';
export { ScenarioReport } from './report/ScenarioReport';
export { calculateProfit } from './rules/profit';
export { namedFiguresSchema } from './rules/scenario';
export { ScenarioSync, useScenarios, useUploadScenario } from './useScenarios';
