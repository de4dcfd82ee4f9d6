export async function unassignDeparted() {}
