export type Claim = { takeOver: boolean; beforeHandingOver(): Promise<void> };

/** A phone runs one copy of the app, so its storage is always free. */
export const claimStorage = async (_claim: Claim) => true;
