export { StructureScreen } from './StructureScreen';
export { UnitScreen } from './UnitScreen';
