export const MAX_YEARLY_DAYS = 366;
