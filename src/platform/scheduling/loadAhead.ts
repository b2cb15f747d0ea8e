// Libraries that background work needs. Metro would load each on first use, in one step that
// outlasts a slice without a JIT.
import 'fflate';
