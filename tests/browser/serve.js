// Serves dist/ on this machine as a single-page app.
const { createServer } = require("node:http");
const sirv = require("sirv");

createServer(sirv("dist", { single: true, dev: true })).listen(process.argv[2], "127.0.0.1");
