/** Makes a chain of `approvers`, and returns its id. */
export async function addChain(world, approvers, name = 'Expenses') {
    const approverIds = approvers.map(({ id }) => id);
    return (await world.as(world.ada, 'createApprovalChain', { name, approverIds })).templateId;
}

export const requestFor = (templateId, fields) => ({
    title: 'New gloves',
    details: '',
    attachments: [],
    templateId,
    ...fields,
});

/** Sends a request along a chain, and returns the ways to act on it. */
export async function addRequest(world, requester, templateId, fields) {
    const { approvalId } = await world.as(requester, 'submitApproval', requestFor(templateId, fields));
    const decide =
        (decision) =>
        (person, comment = '') =>
            world.as(person, 'decideApproval', { approvalId, decision, comment });
    return {
        id: approvalId,
        read: () => world.read(`approvalRequests/${approvalId}`),
        approve: decide('approve'),
        reject: decide('reject'),
        withdraw: (person) => world.as(person, 'withdrawApproval', { approvalId }),
        reassign: (person, position, to) => world.as(person, 'reassignApproval', { approvalId, position, toId: to.id }),
    };
}
