module.exports = {
  name: 'Pintuck preview',
  slug: 'pintuck-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
