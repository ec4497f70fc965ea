module.exports = {
  name: 'Wildland Fire (development)',
  slug: 'wildland-fire-dev-browser',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
