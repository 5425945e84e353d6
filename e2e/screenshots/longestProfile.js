const LONGEST_PROFILE = {
  displayName: 'Maximiliana Featherstonehaugh-Cholmondeley of Northumberland',
  headline:
    'Independent consultant for cross-border cooperatives, community energy schemes and very long-running restoration works',
  city: 'Llanfairpwllgwyngyll',
  skills: ['Participatory budgeting for cooperatives', 'GIS'],
};

module.exports = { LONGEST_PROFILE };
