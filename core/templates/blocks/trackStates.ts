export const DIRT_TRACK_STATES = ['greasy', 'heavy', 'tacky', 'drying', 'slick', 'rubbered', 'rough'];
export const PAVED_OVAL_TRACK_STATES = ['green', 'rubbered', 'hot_greasy', 'cool', 'dusty', 'damp'];
export const CIRCUIT_TRACK_STATES = ['dry', ...PAVED_OVAL_TRACK_STATES, 'wet', 'drying'];
export const MOTOCROSS_TRACK_STATES = ['loam', 'hardpack', 'sand', 'clay', 'mud', 'rutted', 'rough'];
export const FLAT_TRACK_STATES = ['cushion', 'tacky', 'groove', 'slick', 'pea_gravel', 'rough'];
export const RC_TRACK_STATES = ['low_grip', 'medium_grip', 'high_grip', 'very_high_grip', 'bumpy', 'dusty', 'damp'];
