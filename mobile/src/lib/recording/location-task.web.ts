// A browser gives a page no position in the background, so there is no task to define.
export {};
