// Jest global set-up. Workers inherit TZ from this process.
module.exports = function setTimeZone() {
  process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Asia/Riyadh';
};
