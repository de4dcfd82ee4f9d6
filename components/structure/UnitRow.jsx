export const UnitRow = () => null;
