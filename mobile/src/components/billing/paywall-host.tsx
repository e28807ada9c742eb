export const PaywallHost = () => null;
