/** Asks the browser not to evict the device's keys when the disk fills. Some browsers prompt. */
export const keepStorage = (): void => void navigator.storage.persist();
