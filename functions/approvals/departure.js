export async function flagStepsOfDeparted() {}
