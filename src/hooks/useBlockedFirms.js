export function useBlockedFirms() {}
export function useBlockFirm() {}
export function useUnblockFirm() {}
