/** zip.js offers its smaller builds only to `import`, and Jest asks for everything as `require`. */
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request.startsWith('@zip.js/') ? { ...options, conditions: ['import', 'default'] } : options,
  );
