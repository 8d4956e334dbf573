import { requireSuccess } from './http';
import type { Shop, ShopMember } from './shop';

export async function getRequestType(member: ShopMember, name: string) {
  const { items } = await requireSuccess(member.get('/requestTypes'));
  return items.find((requestType) => requestType.name === name);
}

export async function setApprovers(shop: Shop, typeName: string, approvers: { id: string }[]) {
  const { id } = await getRequestType(shop.manager, typeName);
  return requireSuccess(shop.manager.patch(`/requestTypes/${id}`, { approverIds: approvers.map(({ id }) => id) }));
}

export async function postPettyCash(member: ShopMember, overrides: object = {}) {
  const { id: typeId } = await getRequestType(member, 'Petty cash');
  return member.post('/requests', { typeId, amount: '12.50', values: { purpose: 'Till rolls' }, ...overrides });
}

export async function postLeave(member: ShopMember, startDate: string, endDate: string) {
  const { id: typeId } = await getRequestType(member, 'Leave');
  return member.post('/requests', { typeId, startDate, endDate, values: { reason: 'Hospital visit' } });
}

export async function createApprovedLeave(shop: Shop, member: ShopMember, startDate: string, endDate: string) {
  const { id } = await requireSuccess(postLeave(member, startDate, endDate));
  return requireSuccess(shop.manager.post(`/requests/${id}/approve`, {}));
}
