// Local notifications.
module.exports = {
  projectPlugins: ['./plugins/withoutRemotePush'],
  plugins: [['expo-notifications', { icon: './assets/icons/notification.png', color: '#2FD980' }]],
};
