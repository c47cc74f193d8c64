// Loading the app costs more than testing it, and Jest would load it anew for each file.
import './screens/shell';
import './screens/alerts';
import './screens/push';
import './screens/diagnosis';
import './screens/content';
import './screens/screens';
import './screens/stock';
import './screens/account';
import './screens/sign-in';
import './screens/routes';
import './screens/phone';
