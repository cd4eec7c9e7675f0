// Our own icons, for crafts that Material Design Icons lacks. They use its 24 by 24 grid.

const FILL = 'fill="currentColor" fill-rule="evenodd"';
const STROKE =
	'fill="none" stroke="currentColor" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"';

export const VASE = {
	body: `<path ${FILL} d="M8.6 2h6.8a.9.9 0 0 1 0 1.8h-.7c-.3 2 .1 3.1 1.5 4.3 1.7 1.4 2.8 3 2.8 5.4 0 3-1.6 5.5-3.4 7.2v.5a.8.8 0 0 1-.8.8H9.2a.8.8 0 0 1-.8-.8v-.5C6.6 19 5 16.5 5 13.5c0-2.4 1.1-4 2.8-5.4 1.4-1.2 1.8-2.3 1.5-4.3h-.7a.9.9 0 0 1 0-1.8z"/>`,
};

export const YARN = {
	body: `<path ${STROKE} d="M11.5 20.5a8.5 8.5 0 1 1 0-17 8.5 8.5 0 0 1 0 17H19c1.6 0 2.5-.6 3-1.7M5.6 18.1C6.5 11.5 10.5 7 16.6 5.3M3.1 12.8C4.6 8.5 7.5 5.4 11.5 3.5M12.7 7.1c3.3 1.3 5.8 3.6 7.1 6.6M9.6 9.7c3.7 1.5 6.6 4.2 8.2 7.9M7.2 13.1c3.3 1.5 5.7 3.9 6.9 6.9"/>`,
};

export const THREAD_SPOOL = {
	body: `<path ${FILL} d="M4 2.5h11a1 1 0 0 1 .8 1.6L14.3 6H4.7L3.2 4.1A1 1 0 0 1 4 2.5zM4.7 18h9.6l1.5 1.9a1 1 0 0 1-.8 1.6H4a1 1 0 0 1-.8-1.6zM4.7 7h9.6v.8L4.7 10zM4.7 11.1l9.6-2.2v2.1l-9.6 2.2zM4.7 14.3l9.6-2.2V17H4.7zM20 2.5c1 0 1.6.9 1.6 2.4L20.3 21.5h-.6L18.4 4.9c0-1.5.6-2.4 1.6-2.4zM19.5 4.5v2.3h1V4.5z"/>`,
};

export const EMBROIDERY_HOOP = {
	body: `<path ${FILL} d="M9.5 1.5h5v4h-5z"/>
		<path ${STROKE} d="M12 22a8.25 8.25 0 1 1 0-16.5A8.25 8.25 0 0 1 12 22zM14 3h3M12 18.5V9.3M9.7 11l2.3 2.2 2.3-2.2M8.6 14.1l3.4 2.7 3.4-2.7"/>`,
};

export const DRUM = {
	body: `<path ${FILL} d="M3 13.6c.8.7 1.8 1.2 3 1.6v5.7c-1.8-.7-3-1.7-3-2.9zM7.3 15.6c1.2.3 2.6.5 4 .5V22c-1.4 0-2.8-.3-4-.6zM12.7 16.1c1.4 0 2.8-.2 4-.5v5.8c-1.2.3-2.6.6-4 .6zM18 15.2c1.2-.4 2.2-.9 3-1.6V18c0 1.2-1.2 2.2-3 2.9z"/>
		<path ${STROKE} d="M3.8 11a8.2 3.1 0 1 0 16.4 0 8.2 3.1 0 1 0-16.4 0M4 2.5l6 8M20 2.5l-6 8"/>`,
};

export const CARVING_KNIFE = {
	body: `<path ${FILL} d="M2.7 18.1l6.6-6.6 3.2 3.2-6.6 6.6a2.26 2.26 0 0 1-3.2-3.2zM10.3 10.7L19 2c.9 4-1.5 7.7-5.6 11.8z"/>
		<path ${STROKE} d="M12 21.2h6.5a3.2 3.2 0 1 0-2.9-3.8c-.2 1.3 1.5 1.9 2.6.8"/>`,
};
