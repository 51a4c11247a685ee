// Runs twice: under the Android preset and under the iOS preset.
import { format } from 'node:util';
import { STACK_ROUTES, TAB_ROUTES } from '@mapire/mobile/src/navigation/routes';
import { AUTH_ROUTES_BY_STAGE } from '@mapire/mobile/src/navigation/routes/auth';
import { act, waitFor, within } from '@testing-library/react-native';
import { callAccountAction } from '../../dev/seed/adminActions';
import { enterCode, requestCode, setUpApp } from '../support/app';
import { seedCitizenHistory } from '../support/citizenHistory';
import { seedShop } from '../support/orders';
import { createPhoneNumber, createStaff } from '../support/users';

// The last test loads every screen, and compiles them too when Jest's cache is empty.
jest.setTimeout(240_000);

const { server, launchPhone, launchSignedInPhone } = setUpApp();

let consoleMessages;
beforeEach(() => {
  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

async function buildParamsByRouteName(history) {
  const { conversationId, courseId, mediaItemId, orderId, paymentId, productId, reportId } =
    history;
  return {
    AddContact: { contactKind: 'email' },
    Bill: { billerId: 'corpoelec' },
    Checkout: { productId, qty: 1 },
    Conversation: { conversationId },
    CourseCheckout: { courseId: history.paidCourseId },
    CourseDetail: { courseId },
    Lesson: { courseId, lessonId: 'lesson-1' },
    MediaDetail: { mediaItemId },
    OrderDetail: { orderId },
    PaymentReceipt: { paymentId },
    Product: { productId },
    ReportConfirmation: { reportId },
    ReportDetail: { reportId },
    VerifyContact: { contact: 'maria@mapire.test', resendAt: Date.now() },
  };
}

// A Pressable renders a host view with `onClick`, and a pressable Text keeps its `onPress`.
// A screen reader skips a view with `accessible={false}` and focuses its children instead.
function isPressable({ type, props }) {
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    Boolean(props.onClick ?? props.onPress)
  );
}

function listPressableDefects(pressable) {
  const { props } = pressable;
  const [text] = within(pressable).queryAllByText(/\p{L}|\d/u);
  const label = props['aria-label'] ?? props.accessibilityLabel ?? text?.props.children;
  const role = props.role ?? props.accessibilityRole;
  return role && label ? [] : [`a pressable has role ${role} and label ${label}`];
}

/** Waits for the screen of `route` to load, and returns its warnings and unlabelled pressables. */
async function listRouteDefects(phone, route) {
  const screen = await waitFor(() => {
    const element = phone.screen.UNSAFE_getByType(route.getComponent());
    if (within(element).queryAllByLabelText('Cargando').length > 0) {
      throw new Error(`route ${route.name} is still loading`);
    }
    return element;
  });
  return [
    ...consoleMessages.splice(0),
    ...phone.reportedErrors.splice(0),
    ...screen.findAll(isPressable).flatMap(listPressableDefects),
  ].map((defect) => `${route.name}: ${defect}`);
}

/** Opens each of `otherRoutes` from `initialRoute`, and returns the defects of them all. */
async function visitRoutes(phone, [initialRoute, ...otherRoutes], paramsByRouteName = {}) {
  const defects = await listRouteDefects(phone, initialRoute);
  const { navigation } = phone.screen.UNSAFE_getByType(initialRoute.getComponent()).props;
  for (const route of otherRoutes) {
    await act(async () => navigation.navigate(route.name, paramsByRouteName[route.name]));
    defects.push(...(await listRouteDefects(phone, route)));
    const screen = phone.screen.UNSAFE_getByType(route.getComponent());
    await act(async () => screen.props.navigation.goBack());
  }
  return defects;
}

describe('every route renders with no warning and no pressable that lacks a role or a label', () => {
  test('before sign-in', async () => {
    const defects = await visitRoutes(launchPhone(), AUTH_ROUTES_BY_STAGE.signedOut, {
      VerifyCode: { contact: createPhoneNumber(), resendAt: Date.now() },
    });
    expect(defects).toEqual([]);
  });

  test('for an account without a profile', async () => {
    const phone = launchPhone();
    const contact = createPhoneNumber();
    await requestCode(phone, contact);
    await enterCode(phone, contact);

    expect(await visitRoutes(phone, AUTH_ROUTES_BY_STAGE.profileMissing)).toEqual([]);
  });

  test('for a suspended account', async () => {
    const { citizen, placeOrder } = await seedShop(server);
    const order = await placeOrder();
    await callAccountAction(server, await createStaff(server, 'admin'), 'suspendAccount', citizen);
    const phone = launchPhone();
    await requestCode(phone, citizen.contact);
    await enterCode(phone, citizen.contact);

    const defects = await visitRoutes(phone, AUTH_ROUTES_BY_STAGE.suspended, {
      OrderDetail: { orderId: order.id },
    });
    expect(defects).toEqual([]);
  });

  test('for a citizen with a record in each area', async () => {
    const history = await seedCitizenHistory(server);
    const paramsByRouteName = await buildParamsByRouteName(history);
    const phone = await launchSignedInPhone(history.citizen);

    const defects = await visitRoutes(phone, [...TAB_ROUTES, ...STACK_ROUTES], paramsByRouteName);
    expect(defects).toEqual([]);
  });
});
