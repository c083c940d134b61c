import { defineChoice, defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { defineField, defineGroup, defineSection, type SectionDefinition } from '../sections';
import type { FieldGroup } from '../types';
import { CAMBER, NARROWER_WIDER, SHORTER_LONGER, TOE_OUT } from './alignment';
import { defineBallast, defineCornerWeights, defineScalingState } from './weights';

const CHASSIS_HEIGHTS = ['Low', 'Middle', 'High'];
const FASTENING_STATES = ['Out', 'Loose', 'Tight'];

export function defineKartFrontEnd(): FieldGroup {
  return defineGroup('Front end', [
    defineSection('Front width and height', [
      defineField(
        'front_width_spacers',
        'Front spacers',
        defineNumber('mm', [0, 70], 5, describeSteps('Narrower', 'Wider', 'Inside each hub; sets the front width')),
      ),
      defineField('chassis_height_front', 'Front chassis height', defineChoice(CHASSIS_HEIGHTS)),
      defineField(
        'chassis_bar_front',
        'Front bar',
        defineChoice(['None', 'Nylon', 'Flat horizontal', 'Round thin', 'Round thick', 'Flat vertical']),
      ),
      defineField('hub_length_front', 'Front hub length', defineNumber('mm', [30, 160], 5, SHORTER_LONGER)),
    ]),
    defineSection('Steering', [
      defineField(
        'caster_position',
        'Caster',
        defineChoice(['Minimum', 'Half less', 'Neutral', 'Half more', 'Maximum']),
      ),
      defineField('camber_gauge_front', 'Camber per side', defineNumber('mm', [-20, 20], 1, CAMBER)),
      defineField('toe_out_front', 'Front toe', defineNumber('mm', [-10, 25], 0.5, TOE_OUT)),
      defineField(
        'ackermann_position',
        'Ackermann',
        defineChoice(['Less (outer hole)', 'Middle', 'More (inner hole)']),
      ),
      defineField('caster_pills', 'Pills, top and bottom', defineText('Such as II/II')),
    ]),
  ]);
}

export function defineKartRearEnd(): FieldGroup {
  return defineGroup('Rear end', [
    defineSection('Rear width and height', [
      defineField('track_width_rear', 'Rear width', defineNumber('mm', [900, 1450], 5, NARROWER_WIDER)),
      defineField(
        'chassis_height_rear',
        'Rear chassis height',
        defineChoice(CHASSIS_HEIGHTS, 'Moving the axle up lowers the chassis'),
      ),
      defineField('hub_length_rear', 'Rear hub length', defineNumber('mm', [30, 180], 5, SHORTER_LONGER)),
    ]),
    defineSection('Axle', [
      defineField(
        'axle_stiffness',
        'Axle stiffness',
        defineChoice(['Extra soft', 'Soft', 'Medium', 'Hard', 'Extra hard']),
      ),
      defineField('axle_diameter', 'Axle diameter', defineNumber('mm', [25, 50], 5)),
      defineField('axle_length', 'Axle length', defineNumber('mm', [800, 1150], 10, SHORTER_LONGER)),
      defineField('axle_code', 'Axle code', defineText('Such as N or M20')),
    ]),
    defineSection('Bracing', [
      defineField('seat_struts', 'Seat struts per side', defineNumber('number', [0, 4], 1)),
      defineField('chassis_bar_rear', 'Rear bar', defineChoice(['Out', 'Flat', 'Vertical'])),
      defineField('third_bearing', 'Third bearing', defineChoice(FASTENING_STATES)),
      defineField('rear_bumper', 'Rear bumper', defineChoice(['Loose', 'Tight'])),
      defineField('side_bars', 'Side bars', defineChoice(FASTENING_STATES)),
    ]),
  ]);
}

export function defineSprintKartSeat(): SectionDefinition {
  const lipDistance = defineNumber('mm', [350, 780], 5, { hint: 'To the front tube' });
  return defineSection('Seat', [
    defineField(
      'seat_to_axle',
      'Seat back to axle',
      defineNumber('mm', [80, 380], 5, describeSteps('Rearward', 'Forward')),
    ),
    defineField(
      'seat_below_rails',
      'Seat below rails',
      defineNumber('mm', [-80, 40], 1, describeSteps('Higher', 'Lower', 'Minus is above the rails')),
    ),
    defineField('seat_lip_left', 'Left seat lip', lipDistance),
    defineField('seat_lip_right', 'Right seat lip', lipDistance),
    defineField('seat_stiffness', 'Seat stiffness', defineChoice(['Extra soft', 'Soft', 'Standard', 'Stiff'])),
    defineField('seat_name', 'Seat', defineText('Model and size')),
  ]);
}

export function defineKartWeights(seat: SectionDefinition, { isOval }: { isOval: boolean }): FieldGroup {
  return defineGroup('Weights and seat', [
    defineCornerWeights({ range: [10, 250], step: isOval ? 0.1 : 0.5, isOval }),
    seat,
    defineBallast(200, 1),
    defineScalingState(4),
  ]);
}
