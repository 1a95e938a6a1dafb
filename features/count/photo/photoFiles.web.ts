export const readPhotoFile = async (uri: string) => (await fetch(uri)).arrayBuffer();

export const discardPhotoFile = (uri: string) => URL.revokeObjectURL(uri);
