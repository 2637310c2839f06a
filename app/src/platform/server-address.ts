export const canChooseServer: boolean = true;
