export const FORM_ROUTE_NAMES = { fabric: 'FabricForm', notion: 'NotionForm' };
